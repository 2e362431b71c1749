from django.apps import AppConfig
from django.db.models.signals import post_migrate


class ContentConfig(AppConfig):
    name = "content"

    def ready(self) -> None:
        from content.permissions import create_editors_group

        post_migrate.connect(create_editors_group, sender=self)
