from io import BytesIO

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from content.images import encode_image, store_image
from content.models import (
    Case,
    CaseNode,
    CaseOption,
    Diagnosis,
    HistoryTopic,
    Question,
    Sheet,
    Vignette,
)
from content.services.drafts import create_case_steps
from content.services.versions import publish_case


def translate_fields(*fields, prefix=""):
    """Return recognisable text for both languages of each of `fields`."""
    return {
        f"{field}_{language}": f"{prefix}{field} ({language})"
        for field in fields
        for language in ("en", "fr")
    }


class TopicFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = HistoryTopic

    id = factory.Sequence(lambda number: f"topic_{number}")
    published = True
    label_en = "Smoking"
    label_fr = "Tabac"
    keywords_en = ["smoke"]
    keywords_fr = ["fumer"]
    default_reply_en = "I have never smoked."
    default_reply_fr = "Je n’ai jamais fumé."


class ItemFactory(factory.django.DjangoModelFactory):
    specialty = "cardiology"
    published = True


class SheetFactory(ItemFactory):
    class Meta:
        model = Sheet

    title_en = "Pericarditis"
    pathophysiology_en = "The pericardium is inflamed."
    key_points_en = "Pain eases on leaning forward."
    red_flags_en = "Hypotension."
    course_of_action_en = "Record an ECG."


class VignetteFactory(ItemFactory):
    class Meta:
        model = Vignette

    text_en = factory.Sequence(lambda number: f"Tearing chest pain for {number} minutes.")
    options_en = ["Dissection", "Angina", "Reflux", "Shingles"]
    correct_indexes = [0]
    explanation_en = "Tearing pain suggests dissection."


class QuestionFactory(ItemFactory):
    class Meta:
        model = Question

    stem_en = factory.Sequence(lambda number: f"Which signs appear on day {number}?")
    stem_fr = factory.Sequence(lambda number: f"Quels signes apparaissent à J{number} ?")
    options_en = ["Fever", "Cough", "Oedema"]
    options_fr = ["Fièvre", "Toux", "Œdème"]
    correct_indexes = [0, 2]
    explanation_en = "Cough comes later."
    explanation_fr = "La toux vient plus tard."


def build_image_file(size=(40, 20), image_format="PNG", color="red", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, color).save(buffer, image_format, **save_options)
    return SimpleUploadedFile(f"tracing.{image_format.lower()}", buffer.getvalue())


def create_option(node, slug, **values):
    text = translate_fields("label", "reply", "explanation", prefix=f"{slug} ")
    return CaseOption.objects.create(node=node, slug=slug, **text | values)


def create_event(case, slug):
    event = CaseNode.objects.create(case=case, slug=slug, **translate_fields("title", "prompt"))
    create_option(event, f"{slug}-treat", is_useful=True)
    create_option(event, f"{slug}-wait", points=-3)
    return event


def create_draft_case(**values):
    """Create the smallest case that passes the publication checks in both languages."""
    text = translate_fields("title", "summary", "patient_summary", "setting", "expert_summary")
    case = Case.objects.create(**{"specialty": "cardiology", **text, **values})
    create_case_steps(case)
    nodes = {node.slug: node for node in case.nodes.all()}
    case.nodes.filter(slug="history").update(**translate_fields("prompt"))
    nodes["management"].options.update(**translate_fields("explanation"))
    update_option(case, "disposition-ward", is_useful=True)
    create_option(
        nodes["history"], "onset", is_key=True, keywords_en=["when"], keywords_fr=["depuis"]
    )
    create_option(nodes["exam"], "auscultation", is_useful=True)
    create_option(nodes["investigation"], "ecg", is_useful=True, cost=2)
    create_option(nodes["management"], "aspirin", is_useful=True)
    Diagnosis.objects.create(
        node=nodes["diagnosis"],
        slug="pericarditis",
        is_correct=True,
        **translate_fields("label", "rationale"),
    )
    return case


def create_published_case(**values):
    case = create_draft_case(**values)
    publish_case(case.pk)
    case.refresh_from_db()
    return case


def republish_case(case, **changes):
    Case.objects.filter(pk=case.pk).update(**changes)
    return publish_case(case.pk)


def get_option(case, slug):
    return CaseOption.objects.get(node__case=case, slug=slug)


def update_option(case, slug, **changes):
    CaseOption.objects.filter(pk=get_option(case, slug).pk).update(**changes)


def attach_image(case, color="red"):
    image = store_image(encode_image(build_image_file(color=color)))
    update_option(case, "ecg", image=image, **translate_fields("alt_text"))
    return image
