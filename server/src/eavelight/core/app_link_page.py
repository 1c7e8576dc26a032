from importlib.resources import files

from fastapi.responses import HTMLResponse
from jinja2 import Template

TEMPLATE = Template(
    files(__package__).joinpath("app_link_page.html").read_text("utf-8"), autoescape=True
)


def create_app_link_page(title: str, message: str, path: str = "/") -> HTMLResponse:
    """Return a page whose button opens the phone app at `path`."""
    return HTMLResponse(TEMPLATE.render(title=title, message=message, url=f"eavelight:/{path}"))
