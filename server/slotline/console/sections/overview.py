from fastapi import APIRouter, Response

from slotline.console.dependencies import Page

router = APIRouter()


@router.get("/")
async def show_overview(page: Page) -> Response:
    return page.render("overview/index.html")
