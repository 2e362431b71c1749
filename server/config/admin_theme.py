"""The admin's name, colours and sidebar, as django-unfold settings."""

from typing import Any

from django.templatetags.static import static
from django.urls import reverse_lazy


def build_link(title: str, icon: str, route_name: str, permission: str) -> dict[str, Any]:
    return {
        "title": title,
        "icon": icon,
        "link": reverse_lazy(route_name),
        "permission": lambda request: request.user.has_perm(permission),
    }


def build_model_link(title: str, icon: str, app_label: str, model_name: str) -> dict[str, Any]:
    route_name = f"admin:{app_label}_{model_name}_changelist"
    return build_link(title, icon, route_name, f"{app_label}.view_{model_name}")


NAVIGATION = [
    {"items": [{"title": "Dashboard", "icon": "home", "link": reverse_lazy("admin:index")}]},
    {
        "title": "Content",
        "items": [
            {
                **build_model_link("Cases", "stethoscope", "content", "case"),
                "active": lambda request: request.path.startswith(
                    ("/admin/content/case", "/admin/content/diagnosis")
                ),
            },
            build_model_link("Vignettes", "bolt", "content", "vignette"),
            build_model_link("Sheets", "menu_book", "content", "sheet"),
            build_model_link("Questions", "checklist", "content", "question"),
            build_model_link("History topics", "forum", "content", "historytopic"),
        ],
    },
    {
        "title": "Reports",
        "items": [
            build_link(
                "Unmatched questions",
                "live_help",
                "editing:unmatched_questions",
                "content.view_case",
            ),
            build_link(
                "Question results", "bar_chart", "editing:question_results", "content.view_question"
            ),
        ],
    },
    {
        "title": "Access",
        "items": [
            build_model_link("Accounts", "person", "accounts", "user"),
            build_model_link("Groups", "group", "auth", "group"),
        ],
    },
]

ADMIN_THEME = {
    "SITE_TITLE": "Ausculta",
    "SITE_HEADER": "Ausculta",
    "SITE_SUBHEADER": "Content editing",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("content/logo.svg"),
    "SITE_FAVICONS": [
        {"rel": "icon", "type": "image/svg+xml", "href": lambda request: static("content/logo.svg")}
    ],
    "STYLES": [lambda request: static("content/admin.css")],
    "SCRIPTS": [lambda request: static("content/admin.js")],
    "BORDER_RADIUS": "10px",
    "COLORS": {
        "base": {
            "50": "#F5F5FA",
            "100": "#EDEDF6",
            "200": "#DFDFEC",
            "300": "#B8B8D0",
            "400": "#9A9AB8",
            "500": "#60607C",
            "600": "#45455E",
            "700": "#3A3A50",
            "800": "#242433",
            "900": "#15151F",
            "950": "#0F0F14",
        },
        "primary": {
            "50": "#F5F4FF",
            "100": "#EAE8FF",
            "200": "#D6D3FF",
            "300": "#C0BCFF",
            "400": "#A9A4FF",
            "500": "#8B84FF",
            "600": "#5F55F5",
            "700": "#4B41D8",
            "800": "#3C34AD",
            "900": "#302A80",
            "950": "#242149",
        },
    },
    "DASHBOARD_CALLBACK": "content.admin.dashboard.add_dashboard_context",
    "SIDEBAR": {"navigation": NAVIGATION},
}
