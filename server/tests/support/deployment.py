import yaml

from dev.settings import SERVER_DIRECTORY

PROJECT_DIRECTORY = SERVER_DIRECTORY.parent
DEPLOY_DIRECTORY = PROJECT_DIRECTORY / "deploy"
COMPOSE_PATH = DEPLOY_DIRECTORY / "compose.yaml"


def read_celery_commands():
    """Return the arguments of each Celery service in the compose file, by service name."""
    services = yaml.safe_load(COMPOSE_PATH.read_text())["services"]
    return {
        name: service["command"].split()
        for name, service in services.items()
        if "celery" in service.get("command", "")
    }
