import gc
import os

from celery import Celery
from celery.signals import worker_init

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("tefteri")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@worker_init.connect
def freeze_loaded_objects(**kwargs: object) -> None:
    """Keep the garbage collector from scanning the loaded modules again and again during a large job."""
    gc.freeze()
