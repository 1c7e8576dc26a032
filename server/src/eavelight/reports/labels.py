"""The words for report rows in text that the server writes."""

from eavelight.opportunities.models import LeadSource
from eavelight.reports.schemas import AgeBucket

NO_CREW_LABEL = "No crew"

AGE_BUCKET_LABELS = {
    AgeBucket.CURRENT: "Not due yet",
    AgeBucket.DAYS_1_TO_30: "1 to 30 days late",
    AgeBucket.DAYS_31_TO_60: "31 to 60 days late",
    AgeBucket.DAYS_61_TO_90: "61 to 90 days late",
    AgeBucket.OVER_90_DAYS: "Over 90 days late",
}

LEAD_SOURCE_LABELS: dict[LeadSource | None, str] = {
    LeadSource.REFERRAL: "Referral",
    LeadSource.RETURNING: "Returning client",
    LeadSource.WEBSITE: "Website or search",
    LeadSource.SOCIAL: "Social media",
    LeadSource.YARD_SIGN: "Yard sign or truck",
    LeadSource.DOOR_HANGER: "Door hanger or mailer",
    LeadSource.ADVERTISING: "Advertising",
    LeadSource.OTHER: "Other",
    None: "No source",
}
