from celery import shared_task
from django.db import connection


@shared_task
def delete_consumed_messages() -> None:
    """Purge the broker's table, in which kombu only marks a consumed message as invisible."""
    with connection.cursor() as cursor:
        cursor.execute("DELETE FROM kombu_message WHERE NOT visible")
