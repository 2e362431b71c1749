from typing import Any

from django.contrib import admin
from django.contrib.auth import admin as auth_admin
from django.contrib.auth.models import Group
from django.core.exceptions import ValidationError
from django.db.models import ManyToManyField, QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from rest_framework.exceptions import Throttled
from unfold import forms as unfold_forms
from unfold.admin import ModelAdmin
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from accounts.models import User, UserManager
from accounts.services import delete_account
from accounts.throttling import PASSWORD_THROTTLE, throttle_ip_address
from accounts.tokens import revoke_all_tokens


class ThrottledLoginForm(unfold_forms.AuthenticationForm):
    def clean(self) -> dict[str, Any]:
        email = UserManager.normalize_email(self.cleaned_data.get("username"))
        try:
            throttle_ip_address(self.request)
            PASSWORD_THROTTLE.count_request(email)
        except Throttled:
            message = "Too many sign-in attempts. Try again in 15 minutes."
            raise ValidationError(message, code="throttled") from None
        cleaned_data: dict[str, Any] = super().clean()
        # With a blank password, `clean` returns without authenticating.
        if self.get_user() is not None:
            PASSWORD_THROTTLE.reset_count(email)
        return cleaned_data


class RevokingPasswordChangeForm(unfold_forms.AdminPasswordChangeForm):
    def save(self, commit: bool = True) -> User:
        user: User = super().save(commit)
        revoke_all_tokens(user)
        return user


class AccountChangeForm(unfold_forms.UserChangeForm):
    def clean_is_staff(self) -> bool:
        is_staff: bool = self.cleaned_data["is_staff"]
        if is_staff and not self.instance.email_confirmed:
            raise ValidationError(
                "This address is not confirmed, so anyone may have chosen the password."
                " Its owner must first confirm it in the app."
            )
        return is_staff


def change_own_password(request: HttpRequest) -> HttpResponse:
    """Wrap the admin's view, whose form Unfold does not let a project replace."""
    response = admin.site.password_change(request)
    if isinstance(response, HttpResponseRedirect) and isinstance(request.user, User):
        revoke_all_tokens(request.user)
    return response


admin.site.login_form = ThrottledLoginForm
admin.site.unregister(Group)


@admin.register(Group)
class GroupAdmin(auth_admin.GroupAdmin, ModelAdmin):
    pass


@admin.register(User)
class UserAdmin(auth_admin.UserAdmin[Any], ModelAdmin):
    form = AccountChangeForm
    add_form = unfold_forms.UserCreationForm
    change_password_form = RevokingPasswordChangeForm
    list_display = ["email", "display_name", "level", "is_staff", "created_at"]
    search_fields = ["email", "display_name"]
    ordering = ["email"]
    readonly_fields = ["email_confirmed"]
    filter_horizontal = []
    formfield_overrides = {ManyToManyField: {"widget": UnfoldAdminCheckboxSelectMultipleWidget}}
    fieldsets = [
        (None, {"fields": ["email", "email_confirmed", "password"]}),
        ("Profile", {"fields": ["display_name", "level", "language"]}),
        ("Access", {"fields": ["is_active", "is_staff", "is_superuser", "groups"]}),
    ]
    add_fieldsets = [(None, {"fields": ["email", "password1", "password2", "is_staff", "groups"]})]

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        if not change:
            # Otherwise the first magic link would remove the password that was set here.
            obj.email_confirmed = True
        super().save_model(request, obj, form, change)
        if not obj.is_active:
            revoke_all_tokens(obj)

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        delete_account(obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            delete_account(user)
