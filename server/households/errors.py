from rest_framework import status
from rest_framework.exceptions import APIException


class InviteNotFoundError(APIException):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "not_found"
    default_detail = "No household has this invite code."


class HouseholdFullError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "full"
    default_detail = "The household already has two members."


class InviteExpiredError(APIException):
    status_code = status.HTTP_410_GONE
    default_code = "expired"
    default_detail = "The invite code has expired."


class AlreadyMemberError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "already_member"
    default_detail = "The user already shares a household with a partner."


class NoHouseholdError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "no_household"
    default_detail = "The user does not belong to a household."


class RowLimitExceededError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "limit_exceeded"
