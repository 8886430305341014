from typing import Any

from rest_framework import serializers


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()
