"""Routes that act on one dilemma."""

from fastapi import APIRouter

from tossup.auth.dependencies import ViewerDep
from tossup.core.context import ContextDep
from tossup.core.schemas import PathId
from tossup.dilemmas import cards, closing, creation, insights, removal, saves, voting
from tossup.dilemmas.insights_schemas import Insights
from tossup.dilemmas.schemas import DilemmaCard, DilemmaCreate, OutcomeUpdate, VoteCreate

router = APIRouter(prefix="/dilemmas", tags=["dilemmas"])


@router.post("/{id}/vote", operation_id="castVote")
async def cast_vote(
    dilemma_id: PathId, body: VoteCreate, viewer: ViewerDep, context: ContextDep
) -> DilemmaCard:
    return await voting.cast_vote(context, voter=viewer, dilemma_id=dilemma_id, body=body)


@router.post("", operation_id="createDilemma", status_code=201)
async def create_dilemma(
    body: DilemmaCreate, viewer: ViewerDep, context: ContextDep
) -> DilemmaCard:
    return await creation.create_dilemma(context, author_id=viewer.id, body=body)


@router.get("/{id}", operation_id="getDilemma")
async def get_dilemma(dilemma_id: PathId, viewer: ViewerDep, context: ContextDep) -> DilemmaCard:
    return await cards.get_card(context, viewer_id=viewer.id, dilemma_id=dilemma_id)


@router.delete("/{id}", operation_id="deleteDilemma", status_code=204)
async def delete_dilemma(dilemma_id: PathId, viewer: ViewerDep, context: ContextDep) -> None:
    await removal.delete_dilemma(context, viewer_id=viewer.id, dilemma_id=dilemma_id)


@router.post("/{id}/close", operation_id="closeDilemma")
async def close_dilemma(dilemma_id: PathId, viewer: ViewerDep, context: ContextDep) -> DilemmaCard:
    return await closing.close_dilemma(context, viewer_id=viewer.id, dilemma_id=dilemma_id)


@router.put("/{id}/outcome", operation_id="setOutcome")
async def set_outcome(
    dilemma_id: PathId, body: OutcomeUpdate, viewer: ViewerDep, context: ContextDep
) -> DilemmaCard:
    return await closing.set_outcome(context, viewer_id=viewer.id, dilemma_id=dilemma_id, body=body)


@router.get("/{id}/insights", operation_id="getInsights")
async def get_insights(dilemma_id: PathId, viewer: ViewerDep, context: ContextDep) -> Insights:
    return await insights.get_insights(context, viewer_id=viewer.id, dilemma_id=dilemma_id)


@router.put("/{id}/save", operation_id="saveDilemma", status_code=204)
async def save_dilemma(dilemma_id: PathId, viewer: ViewerDep, context: ContextDep) -> None:
    await saves.save_dilemma(context, viewer_id=viewer.id, dilemma_id=dilemma_id)


@router.delete("/{id}/save", operation_id="unsaveDilemma", status_code=204)
async def unsave_dilemma(dilemma_id: PathId, viewer: ViewerDep, context: ContextDep) -> None:
    await saves.unsave_dilemma(context, viewer_id=viewer.id, dilemma_id=dilemma_id)
