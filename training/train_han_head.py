"""Trains the classifier that tells which Han character the sequence head found at a frame."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import nn
from torch.nn import functional

import shards
from train_sequence_head import SequenceHead, decode_lines

DEEP_CHANNELS = slice(240, shards.FEATURE_MAP_CHANNEL_COUNT)
EMBEDDING_SIZE = 256
BATCH_SIZE = 1024
WRITING_SYSTEMS = ["japanese", "simplified", "traditional"]


def pool_window(windows: torch.Tensor) -> torch.Tensor:
    """Reduces [glyph, 3 frames, feature] to [glyph, channel]."""
    return (windows[:, 1] + 0.5 * (windows[:, 0] + windows[:, 2]))[:, DEEP_CHANNELS]


def collect_glyphs(sequence_head: SequenceHead, lines: list[dict], characters: list[str]):
    """Returns the features and classes of the Han characters, in the lines where the head finds all of them."""
    class_indexes = {character: index for index, character in enumerate(characters)}
    han_class = shards.BACKBONE_CLASS_COUNT - 1
    features, classes = [], []
    for line, reading in decode_lines(sequence_head, [line for line in lines if han_class in line["classes"]]):
        frames = [frame for index, frame in reading if index == han_class]
        expected = [character for character, index in zip(line["text"], line["classes"]) if index == han_class]
        if len(frames) == len(expected):
            windows = line["features"][np.clip(np.add.outer(frames, [-1, 0, 1]), 0, line["frameCount"] - 1)]
            features.append(pool_window(torch.from_numpy(windows).view(torch.bfloat16).float()).clone())
            classes += [class_indexes.get(character, -1) for character in expected]
    is_known = torch.tensor(classes) >= 0
    return torch.cat(features)[is_known], torch.tensor(classes)[is_known]


class HanHead(nn.Module):
    """Scores a glyph by its cosine to one prototype per class. It starts from linear discriminant analysis."""

    def __init__(self, features: torch.Tensor, classes: torch.Tensor, class_count: int) -> None:
        super().__init__()
        self.register_buffer("mean", features.mean(0))
        deviation = features.std(0) + 1e-3
        standardized = (features - self.mean) / deviation
        counts = classes.bincount(minlength=class_count)[:, None]
        class_means = torch.zeros(class_count, features.shape[1]).index_add(0, classes, standardized) / counts.clamp(1)
        residuals = standardized - class_means[classes]
        variances, axes = torch.linalg.eigh(residuals.T @ residuals / len(residuals))
        whitening = axes / (variances + 0.02).sqrt()
        whitened_means = class_means @ whitening
        discriminants = torch.linalg.eigh(whitened_means.T @ whitened_means)[1][:, -EMBEDDING_SIZE:]
        self.register_buffer("projection", whitening @ discriminants / deviation[:, None])
        self.prototypes = nn.Parameter(whitened_means @ discriminants)
        self.correction = nn.Sequential(nn.Linear(EMBEDDING_SIZE, 384), nn.ReLU(), nn.Linear(384, EMBEDDING_SIZE))
        nn.init.zeros_(self.correction[2].weight)

    def embed_glyphs(self, features: torch.Tensor) -> torch.Tensor:
        embeddings = functional.dropout((features - self.mean) @ self.projection, 0.1, self.training)
        return functional.normalize(embeddings + self.correction(embeddings))

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        return self.embed_glyphs(features) @ functional.normalize(self.prototypes).T


class ExportedHanHead(nn.Module):
    """Stores the prototypes as 8-bit integers, and scales cosines to log likelihoods."""

    def __init__(self, head: HanHead, scale: float) -> None:
        super().__init__()
        prototypes = functional.normalize(head.prototypes.detach()).T
        step = prototypes.abs().max().item() / 127
        self.head, self.scale = head, scale * step
        self.register_buffer("prototypes", (prototypes / step).round().to(torch.int8))

    def forward(self, windows: torch.Tensor) -> torch.Tensor:
        return self.scale * self.head.embed_glyphs(pool_window(windows)) @ self.prototypes.float()


def train_head(head: HanHead, features: torch.Tensor, classes: torch.Tensor, epoch_count: int) -> None:
    # Adding the log of each class's count keeps the class frequencies of the training text out of the scores.
    log_counts = (classes.bincount(minlength=len(head.prototypes)) + 1).log()
    groups = [{"params": head.correction.parameters()}, {"params": [head.prototypes]}]
    optimizer = torch.optim.AdamW(groups, eps=1e-6)
    step_count = epoch_count * -(-len(classes) // BATCH_SIZE)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, [1e-3, 5e-3], total_steps=step_count, pct_start=0.1)
    for _ in range(epoch_count):
        for batch in torch.randperm(len(classes)).split(BATCH_SIZE):
            optimizer.zero_grad()
            functional.cross_entropy(24 * head(features[batch]) + log_counts, classes[batch]).backward()
            optimizer.step()
            schedule.step()


@torch.no_grad()
def calibrate_scale(head: HanHead, features: torch.Tensor, classes: torch.Tensor) -> int:
    cosines = head.eval()(features)
    print(f"{(cosines.argmax(1) == classes).float().mean():.2%} of {len(classes)} validation glyphs right")
    return min(range(16, 80, 4), key=lambda scale: functional.cross_entropy(scale * cosines, classes))


def write_frequencies(path: Path, entries: list[dict]) -> None:
    totals = {name: sum(entry[name] for entry in entries) for name in WRITING_SYSTEMS}
    rows = [[entry["character"], *(f"{entry[name] / totals[name]:.2g}" for name in totals)] for entry in entries]
    path.write_text("".join("\t".join(row) + "\n" for row in [["character", *WRITING_SYSTEMS], *rows]))


def run_training() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--shard-directory", type=Path, default=Path(".data/training"))
    parser.add_argument("--model-directory", type=Path, default=Path("apps/api/models"))
    parser.add_argument("--epoch-count", type=int, default=4)
    arguments = parser.parse_args()
    torch.manual_seed(0)
    torch.set_flush_denormal(True)

    classes = shards.read_classes(arguments.shard_directory)
    characters = [entry["character"] for entry in classes["hanCharacters"]]
    sequence_head = SequenceHead(classes["alphabet"], torch.zeros(2, shards.FEATURE_COUNT))
    sequence_head.load_state_dict(torch.load(arguments.shard_directory / "sequence-head.pt"))
    training_lines, validation_lines = shards.read_lines(arguments.shard_directory, "shard")
    for han_lines in shards.read_lines(arguments.shard_directory, "han"):
        training_lines += han_lines
    training_glyphs = collect_glyphs(sequence_head, training_lines, characters)
    validation_glyphs = collect_glyphs(sequence_head, validation_lines, characters)
    head = HanHead(*training_glyphs, len(characters))
    calibrate_scale(head, *validation_glyphs)
    train_head(head.train(), *training_glyphs, arguments.epoch_count)
    torch.onnx.export(
        ExportedHanHead(head, calibrate_scale(head, *validation_glyphs)),
        torch.zeros(2, 3, shards.FEATURE_COUNT),
        str(arguments.model_directory / "han-head.onnx"),
        input_names=["x"],
        output_names=["scores"],
        dynamic_axes={"x": {0: "glyph"}, "scores": {0: "glyph"}},
        do_constant_folding=False,
    )
    write_frequencies(arguments.model_directory / "han-characters.tsv", classes["hanCharacters"])


if __name__ == "__main__":
    run_training()
