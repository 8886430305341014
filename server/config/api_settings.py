"""Settings of Django REST framework and of the OpenAPI document."""

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.json.OrjsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.json.OrjsonRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Twoshift API",
    "VERSION": "0.1.0",
    # 3.1 describes a nullable enum as a union with the null type.
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "Colour": "core.choices.Colour",
        "Language": "core.choices.Language",
        "ReminderMinutes": "core.choices.ReminderMinutes",
        "AssignmentSource": "schedules.models.ShiftAssignment.Source",
        "EventRequires": "schedules.models.Event.Requires",
        "RepeatFrequency": "schedules.models.Event.Frequency",
        "ConflictType": "conflicts.models.Conflict.Type",
        "ConflictState": "conflicts.models.Conflict.State",
        "AcceptedStatus": "sync.change.AcceptedStatus",
        "RejectionCode": "sync.change.RejectionCode",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "core.schema.require_response_fields",
        "core.schema.add_common_errors",
    ],
}
