from django.db.models import TextField, Transform


class Folded(Transform):
    """Compares text without French accents, ligatures or typographic apostrophes and spaces.

    PostgreSQL's `unaccent` does the same, but is an extension that a host may not offer.
    """

    lookup_name = "folded"
    bilateral = True
    template = (
        "translate(replace(lower((%(expressions)s)::text), 'œ', 'oe'),"
        " 'àâäçéèêëîïôöùûü’\u00a0\u202f', 'aaaceeeeiioouuu''  ')"
    )
    output_field = TextField()
