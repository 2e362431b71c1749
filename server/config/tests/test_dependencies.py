"""A deployment has neither the `dev` directory nor the packages of Poetry's `dev` group."""

import re
import tomllib
from importlib.metadata import packages_distributions

from packaging.utils import canonicalize_name

from config.environment import BASE_DIR


def list_production_imports():
    packages = [file.parent for file in BASE_DIR.glob("*/__init__.py") if file.parent.name != "dev"]
    return {
        module
        for package in packages
        for file in package.rglob("*.py")
        if file.parent.name != "tests"
        for module in re.findall(r"^ *(?:from|import) (\w+)", file.read_text(), re.MULTILINE)
    }


def list_development_modules():
    locked_packages = tomllib.loads((BASE_DIR / "poetry.lock").read_text())["package"]
    main_names = {package["name"] for package in locked_packages if "main" in package["groups"]}
    return {"dev"} | {
        module
        for module, names in packages_distributions().items()
        if main_names.isdisjoint(map(canonicalize_name, names))
    }


def test_production_code_imports_no_development_module():
    assert list_production_imports() & list_development_modules() == set()
