from django.urls import path

from tefteri.documents.pdf.views import DocumentEmailView, DocumentPdfView

urlpatterns = [
    path("documents/<uuid:pk>/pdf", DocumentPdfView.as_view()),
    path("documents/<uuid:pk>/email", DocumentEmailView.as_view()),
]
