import gc
import os
from importlib import import_module

from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = get_wsgi_application()

# With gunicorn's --preload, the workers share what is imported here. Freezing keeps the garbage collector from
# scanning those objects, which would copy their memory pages into every worker.
import_module(settings.ROOT_URLCONF)
gc.freeze()
