from typing import Any, cast

from django import forms
from django.contrib import messages
from django.core.files import File
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse
from django.utils.http import content_disposition_header
from unfold.widgets import UnfoldAdminFileFieldWidget

from content.admin.pages import AdminPage
from content.models import ChoiceItem, Question
from content.spreadsheets.exporting import COMMA_CSV, XLSX, FileFormat, export_items
from content.spreadsheets.files import SpreadsheetError
from content.spreadsheets.importing import StalePreviewError, import_spreadsheet, plan_import
from content.spreadsheets.tables import MAX_ROW_COUNT

TEMPLATE_FORMATS = {"xlsx": XLSX, "csv": COMMA_CSV}
MAX_PREVIEW_ROW_COUNT = 200


class UploadForm(forms.Form):
    file = forms.FileField(
        label="XLSX or CSV file",
        widget=UnfoldAdminFileFieldWidget({"accept": ".xlsx,.csv,.tsv,.txt"}),
    )


def build_export_response(items: QuerySet[Any], file_format: FileFormat) -> HttpResponse:
    file_name = f"{items.model._meta.verbose_name_plural}.{file_format.extension}"
    return HttpResponse(
        export_items(items.model, items, file_format),
        content_type=file_format.content_type,
        headers={"Content-Disposition": content_disposition_header(True, file_name)},
    )


class ImportPage(AdminPage):
    """The browser posts the chosen file for a preview, then again to import it.

    The server therefore keeps nothing between the two requests.
    """

    template_name = "content/import.html"
    title = "Import"
    model: type[ChoiceItem] = Question

    def get_permission_required(self) -> list[str]:
        return [f"content.{action}_{self.model._meta.model_name}" for action in ("add", "change")]

    def get_context_data(self, **context: Any) -> dict[str, Any]:
        return super().get_context_data(
            form=UploadForm(),
            opts=self.model._meta,
            max_row_count=MAX_ROW_COUNT,
            max_preview_row_count=MAX_PREVIEW_ROW_COUNT,
            **context,
        )

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if file_format := TEMPLATE_FORMATS.get(request.GET.get("template", "")):
            return build_export_response(self.model._default_manager.none(), file_format)
        return super().get(request)

    def post(self, request: HttpRequest) -> HttpResponse:
        """Answer htmx with the plan alone, so that the page keeps the chosen file."""
        try:
            if "file" not in request.FILES:
                raise SpreadsheetError("Choose a file.")
            file = cast("File[bytes]", request.FILES["file"])
            if "preview" in request.GET:
                return self._render_plan(plan=plan_import(self.model, file))
            previewed_digest = request.POST.get("previewed_digest", "")
            plan = import_spreadsheet(self.model, file, previewed_digest=previewed_digest)
        except SpreadsheetError as error:
            return self._render_plan(file_error=error)
        except StalePreviewError as error:
            return self._render_plan(plan=error.plan, was_stale=True)
        if plan.errors:
            return self._render_plan(plan=plan)
        summary = "Imported: {new} new (as drafts), {updated} updated, {unchanged} unchanged."
        messages.success(request, summary.format_map(plan.counts))
        list_url = reverse(f"admin:content_{self.model._meta.model_name}_changelist")
        # New drafts would otherwise be scattered over the list's pages.
        query = "?published__exact=0" if plan.counts["new"] else ""
        return HttpResponse(headers={"HX-Redirect": list_url + query})

    def _render_plan(self, **context: Any) -> HttpResponse:
        template_name = "content/parts/import_plan.html"
        return render(self.request, template_name, self.get_context_data(**context))
