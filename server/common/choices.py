from django.db import models


class Language(models.TextChoices):
    ENGLISH = "en", "English"
    FRENCH = "fr", "Français"


class Specialty(models.TextChoices):
    CARDIOLOGY = "cardiology", "Cardiology"
    RESPIRATORY = "respiratory", "Respiratory"
    DIGESTIVE = "digestive", "Digestive"
    NEUROLOGY = "neurology", "Neurology"
    INFECTIOUS_DISEASES = "infectious_diseases", "Infectious diseases"
    RENAL_ENDOCRINE = "renal_endocrine", "Renal and endocrine"
    OBSTETRICS_GYNAECOLOGY = "obstetrics_gynaecology", "Obstetrics and gynaecology"
    PAEDIATRICS = "paediatrics", "Paediatrics"
