from typing import Any

from django.contrib.auth.models import Group, Permission

EDITORS_GROUP_NAME = "Editors"


def create_editors_group(**signal_arguments: Any) -> None:
    """Give the Editors group every permission on content. It receives none on learners' data."""
    group, _ = Group.objects.get_or_create(name=EDITORS_GROUP_NAME)
    group.permissions.add(*Permission.objects.filter(content_type__app_label="content"))
