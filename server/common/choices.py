from django.db import models
from django.utils.translation import gettext_lazy as _


class Language(models.TextChoices):
    ENGLISH = "en", "English"
    FRENCH = "fr", "Français"


class Specialty(models.TextChoices):
    CARDIOLOGY = "cardiology", _("Cardiology")
    RESPIRATORY = "respiratory", _("Respiratory")
    DIGESTIVE = "digestive", _("Digestive")
    NEUROLOGY = "neurology", _("Neurology")
    INFECTIOUS_DISEASES = "infectious_diseases", _("Infectious diseases")
    RENAL_ENDOCRINE = "renal_endocrine", _("Renal and endocrine")
    OBSTETRICS_GYNAECOLOGY = "obstetrics_gynaecology", _("Obstetrics and gynaecology")
    PAEDIATRICS = "paediatrics", _("Paediatrics")
