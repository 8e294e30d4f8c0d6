from fastapi import APIRouter

from tossup.aura import ladder
from tossup.aura.ledger import POINTS_BY_KIND
from tossup.aura.schemas import AuraRules, AuraSource, Ladder, LadderPeriod, RankThreshold
from tossup.auth.dependencies import ViewerDep
from tossup.core.context import ContextDep
from tossup.users.ranks import RANK_THRESHOLDS

router = APIRouter(tags=["aura"])


@router.get("/ladder", operation_id="getLadder")
async def get_ladder(
    viewer: ViewerDep, context: ContextDep, period: LadderPeriod = LadderPeriod.WEEK
) -> Ladder:
    return await ladder.get_ladder(context, viewer_id=viewer.id, period=period)


@router.get("/aura/rules", operation_id="getAuraRules")
async def get_aura_rules(_viewer: ViewerDep) -> AuraRules:
    return AuraRules(
        sources=[AuraSource(kind=kind, points=points) for kind, points in POINTS_BY_KIND.items()],
        ranks=[
            RankThreshold(rank=rank, minimum_aura=threshold)
            for rank, threshold in RANK_THRESHOLDS.items()
        ],
    )
