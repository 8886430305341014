from rest_framework import status
from rest_framework.exceptions import APIException


class InvalidCodeError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_code"
    default_detail = "The sign-in code is incorrect, expired, used or out of attempts."
