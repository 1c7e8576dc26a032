from fastapi import APIRouter

from eavelight.accounts.access import Office
from eavelight.assistant import service
from eavelight.assistant.access import OfficeCaller
from eavelight.assistant.schemas import AnswerOut, AssistantOut, AssistantRequest
from eavelight.assistant.suggestions import SUGGESTIONS

router = APIRouter(prefix="/assistant")


# With the tag of the POST route, the app would refetch this after every question.
@router.get("", tags=["company"])
def get_assistant(context: Office) -> AssistantOut:
    return AssistantOut(
        is_model_connected=context.runtime.adapters.language_model is not None,
        suggestions=list(SUGGESTIONS),
    )


@router.post("", tags=["assistant"])
async def ask_assistant(caller: OfficeCaller, body: AssistantRequest) -> AnswerOut:
    """Answer a question from the company's records. Nothing is saved, sent or charged."""
    return await service.answer_question(caller, body)
