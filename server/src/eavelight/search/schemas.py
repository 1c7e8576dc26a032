from pydantic import Field

from eavelight.bins.schemas import StorageBinOut
from eavelight.clients.schemas import ClientOut, ClientSummaryOut
from eavelight.core.schemas import Line, Schema
from eavelight.estimates.schemas import EstimateSummaryOut
from eavelight.invoices.schemas import InvoiceSummaryOut
from eavelight.projects.schemas import ProjectOut


class SearchQuery(Schema):
    text: Line


class ProjectResultOut(ProjectOut):
    client: ClientSummaryOut


class SearchResultsOut(Schema):
    estimates: list[EstimateSummaryOut] = Field(default_factory=list)
    invoices: list[InvoiceSummaryOut] = Field(default_factory=list)
    projects: list[ProjectResultOut] = Field(default_factory=list)
    bins: list[StorageBinOut] = Field(default_factory=list)
    clients: list[ClientOut] = Field(default_factory=list)
    has_more_clients: bool = False
