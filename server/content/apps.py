from django.apps import AppConfig
from django.db.models import Field
from django.db.models.signals import post_migrate

from content.lookups import Folded


class ContentConfig(AppConfig):
    name = "content"

    def ready(self) -> None:
        from content.permissions import create_editors_group

        Field.register_lookup(Folded)
        post_migrate.connect(create_editors_group, sender=self)
