"""Imports every module of this package, so that `metadata` describes the whole schema."""

from importlib import import_module
from pkgutil import iter_modules

from slotline import models
from slotline.models.base import Base

for module in iter_modules(models.__path__, prefix=f"{models.__name__}."):
    import_module(module.name)

metadata = Base.metadata
