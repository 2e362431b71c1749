from rest_framework import status

from common.errors import ApiError


class ReceiptError(ApiError):
    """A receipt could not be turned into a `VerifiedPurchase`."""


class InvalidReceiptError(ReceiptError):
    default_code = "invalid_receipt"
    default_detail = "The store does not recognize `receipt` as a subscription of this app."


class StoreNotConfiguredError(ReceiptError):
    default_code = "store_not_configured"
    default_detail = "This server has no credentials for `store`."


class PurchasePendingError(ReceiptError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "purchase_pending"
    default_detail = "The purchase has not been paid yet."


class StoreUnavailableError(ReceiptError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "store_unavailable"
    default_detail = "The store did not answer. Send the receipt again later."
