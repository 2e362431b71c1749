from celery import shared_task

from content.services.versions import delete_unused_versions


@shared_task
def delete_unused_case_versions() -> None:
    delete_unused_versions()
