from django.urls import path

from tefteri.assistant.views import AssistantMessagesView

urlpatterns = [path("assistant/messages", AssistantMessagesView.as_view())]
