from typing import NamedTuple

from core.choices import Colour

DEMO_TIME_ZONE = "Europe/Madrid"
DEMO_COUNTRY = "ES"


class DemoMember(NamedTuple):
    email: str
    display_name: str
    colour: Colour


ANA = DemoMember("ana@example.com", "Ana", Colour.ROSE)
LUIS = DemoMember("luis@example.com", "Luis", Colour.BLUE)
DEMO_MEMBERS = [ANA, LUIS]
