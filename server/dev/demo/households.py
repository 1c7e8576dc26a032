"""The invented clients of the demo company, and how far each one's sale has come."""

from dataclasses import dataclass
from enum import IntEnum, auto


class Progress(IntEnum):
    NEW_LEAD = auto()
    CONTACTED = auto()
    DRAFT = auto()
    SENT = auto()
    VIEWED = auto()
    DECLINED = auto()
    APPROVED = auto()
    DEPOSIT_DUE = auto()
    DEPOSIT_PAID = auto()
    PAID = auto()


@dataclass(frozen=True)
class Household:
    name: str
    street: str
    progress: Progress
    days_ago: int
    house_number: int | None = None
    product: str = "C9 roofline lights"
    # Days from today, and the local hour at which the install starts.
    install: tuple[int, int] | None = None
    email: str | None = None
    is_active: bool = True
    seasons_ago: int = 0
    # Whether a lead has a mockup before its estimate.
    has_early_mockup: bool = False


HOUSEHOLDS = [
    Household("Walter Brandt", "18 Sample Ridge Rd", Progress.DECLINED, 48, is_active=False),
    Household("Priya Raman", "905 Juniper Loop", Progress.PAID, 44, 5, install=(-21, 9)),
    Household("Colin Whitaker", "77 Larkspur Ct", Progress.DEPOSIT_PAID, 41, 3, install=(-18, 13)),
    Household("Maple Court Dental", "1200 Commerce Way", Progress.PAID, 36, install=(-14, 8)),
    Household(
        "Renée Dubois",
        "342 Foxglove Dr",
        Progress.PAID,
        30,
        6,
        product="Permanent lighting",
        install=(-9, 8),
    ),
    Household("Theo Okafor", "61 Cedar Hollow Ln", Progress.DEPOSIT_PAID, 19, 2, install=(0, 8)),
    Household(
        "Hannah Lindqvist",
        "2210 Birchwood Ave",
        Progress.DEPOSIT_PAID,
        16,
        4,
        product="Icicle lights",
        install=(0, 11),
    ),
    Household("Luis Navarro", "480 Willow Bend", Progress.DEPOSIT_PAID, 14, 5, install=(0, 14)),
    Household("Mei Tanaka", "15 Orchard Gate", Progress.DEPOSIT_PAID, 12, 6, install=(1, 9)),
    Household("Grant Ellison", "733 Stonebrook Pl", Progress.DEPOSIT_DUE, 8, 3, install=(2, 9)),
    Household("Nadia Haddad", "96 Aspen Trail", Progress.APPROVED, 5, 2, "C7 roofline lights"),
    Household("Owen Castellano", "58 Heron Point", Progress.DECLINED, 10, 5),
    Household("Bea Kowalski", "1407 Prairie View Dr", Progress.VIEWED, 4, 4),
    Household("Jordan Sample", "124 Holly Ln", Progress.SENT, 1, 1, email="client@demo.example"),
    Household("Marcus Bell", "312 Linden Sq", Progress.DRAFT, 1, 6),
    Household("Ingrid Solberg", "27 Quarry Hill Rd", Progress.CONTACTED, 3, 5),
    Household("Dev Malhotra", "840 Sycamore St", Progress.CONTACTED, 2, 2, has_early_mockup=True),
    Household("Carmen Ortiz", "509 Meadowlark Way", Progress.NEW_LEAD, 1, 3),
    Household("Sam Nguyen", "66 Copper Beech Cir", Progress.NEW_LEAD, 0, 4, has_early_mockup=True),
    Household("Alice Fairbanks", "1931 Garden Row", Progress.NEW_LEAD, 0, 6, has_early_mockup=True),
]
