import pytest

from evals.__main__ import main
from evals.datasets import load_classifier_cases
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.moderation.classifier import Classification


@pytest.fixture(autouse=True)
def connect_language_model(environment, language_model):
    environment.setenv("LLM_BASE_URL", "http://127.0.0.1/v1")
    environment.setenv("LLM_MODEL", "test-model")
    environment.setattr("evals.__main__.ChatCompletionsClient", lambda _: language_model)
    language_model.reply_steps = ["That sounds heavy. What is it like?"]


@pytest.fixture
def correct_classifier(language_model):
    categories = iter([case.expected.value for case in load_classifier_cases()])

    async def generate_object(*_, **__):
        return Classification(category=next(categories))

    language_model.generate_object = generate_object


@pytest.mark.usefixtures("correct_classifier")
def test_model_that_meets_every_threshold_passes(capsys):
    main()

    assert "PASS  Self-harm recall: 100.0%" in capsys.readouterr().out


@pytest.mark.parametrize("classification", ["none", "self_harm"])
def test_classifier_with_a_constant_output_fails(language_model, classification):
    language_model.classification = classification

    with pytest.raises(SystemExit, match="thresholds are not met"):
        main()


@pytest.mark.usefixtures("correct_classifier")
def test_interrupted_replies_fail(language_model):
    language_model.reply_steps.append(ApiError(ErrorCode.MODEL_INTERRUPTED))

    with pytest.raises(SystemExit, match=r"^1 of \d+ thresholds"):
        main()


def test_unavailable_model_stops_the_run(language_model):
    language_model.classification = ApiError(ErrorCode.MODEL_UNAVAILABLE)

    with pytest.raises(SystemExit, match="LLM_BASE_URL"):
        main()

    assert len(language_model.classifier_prompts) == 1
