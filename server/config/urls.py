from django.conf import settings
from django.urls import include, path

urlpatterns = [path("api/v1/", include(f"{app_name}.urls")) for app_name in settings.DOMAIN_APPS]

handler400 = "tefteri.core.exception_handler.handle_bad_request"
handler404 = "tefteri.core.exception_handler.handle_not_found"
handler500 = "tefteri.core.exception_handler.handle_server_error"
