from slotline.console.sections.reports.routes import router

__all__ = ["router"]
