from django.urls import path

from billing import views

urlpatterns = [
    path("entitlements", views.EntitlementListView.as_view()),
    path("entitlements/receipt", views.ReceiptView.as_view()),
]
