"""Trains the CTC head that reads backbone features as ALPHABET classes and tells the line's orientation."""

import argparse
import random
import unicodedata
from pathlib import Path

import torch
from torch import nn
from torch.nn import functional

import shards

FRAMES_PER_BATCH = 2400


class SequenceHead(nn.Module):
    """Adds a learnt correction to the backbone's own log probability of each class, or of its unaccented letter."""

    def __init__(self, alphabet: list[str], sample_features: torch.Tensor) -> None:
        super().__init__()
        self.register_buffer("mean", sample_features.mean(0))
        self.register_buffer("gain", 1 / (sample_features.std(0) + 0.01))
        self.gain[shards.FEATURE_MAP_CHANNEL_COUNT :] = 0.4
        self.projection = nn.Linear(shards.FEATURE_COUNT, 256)
        self.convolution = nn.Linear(3 * 256, 192)
        self.normalization = nn.LayerNorm(192)
        self.recurrence = nn.LSTM(192, 96, bidirectional=True)
        self.classifier = nn.Linear(384, len(alphabet))
        self.orientation = nn.Linear(384, 4)

        backbone_classes = alphabet[: shards.BACKBONE_CLASS_COUNT]
        letters = [unicodedata.normalize("NFD", character)[:1] for character in alphabet]
        has_parent = torch.tensor([float(letter in backbone_classes) for letter in letters])
        parents = [[float(letter == parent) for letter in letters] for parent in backbone_classes]
        self.register_buffer("parents", torch.tensor(parents))
        self.parent_weight = nn.Parameter(0.6 * has_parent)
        self.classifier.bias.data = -6 * (1 - has_parent)

    def forward(self, features: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        hidden = functional.relu(self.projection((features - self.mean) * self.gain))
        if self.training:
            hidden = hidden * functional.dropout(torch.ones_like(hidden[0]), 0.08)
        padding = torch.zeros_like(hidden[:1])
        window = torch.cat([torch.cat([padding, hidden[:-1]]), hidden, torch.cat([hidden[1:], padding])], 2)
        hidden = functional.relu(self.normalization(self.convolution(window)))
        hidden = torch.cat([hidden, self.recurrence(hidden)[0]], 2)
        prior = features[:, :, shards.FEATURE_MAP_CHANNEL_COUNT :] @ (self.parents * self.parent_weight)
        return (self.classifier(hidden) + prior).log_softmax(2), self.orientation(hidden.mean(0)).log_softmax(1)


class Muon(torch.optim.Optimizer):
    """Momentum with orthogonalised updates (Jordan et al., 2024), which converges in few epochs."""

    @torch.no_grad()
    def step(self) -> None:
        (group,) = self.param_groups
        for matrix in group["params"]:
            momentum = self.state[matrix].setdefault("momentum", torch.zeros_like(matrix))
            update = matrix.grad + 0.9 * momentum.mul_(0.9).add_(matrix.grad)
            is_tall = matrix.shape[0] > matrix.shape[1]
            update = (update.T if is_tall else update) / (update.norm() + 1e-7)
            for _ in range(4):
                gram = update @ update.T
                update = 3.4445 * update + (2.0315 * gram @ gram - 4.775 * gram) @ update
            matrix.mul_(1 - 0.04 * group["lr"]).sub_(update.T if is_tall else update, alpha=group["lr"])


def compute_loss(head: SequenceHead, batch: list[dict]) -> torch.Tensor:
    log_probabilities, orientations = head(shards.stack_features(batch))
    line_losses = functional.ctc_loss(
        log_probabilities,
        torch.tensor([index for line in batch for index in line["classes"]], dtype=torch.long),
        [line["frameCount"] for line in batch],
        [len(line["classes"]) for line in batch],
        reduction="none",
        zero_infinity=True,
    )
    reading_loss = line_losses[[shards.is_legible(line) for line in batch]].sum()
    turn_counts = torch.tensor([line["quarterTurnCount"] for line in batch])
    return (reading_loss + functional.nll_loss(orientations, turn_counts, reduction="sum")) / FRAMES_PER_BATCH


@torch.no_grad()
def decode_lines(head: SequenceHead, lines: list[dict]):
    """Yields each legible line with its greedy reading, as (class index, frame of highest probability) pairs."""
    head.eval()
    for batch in shards.create_batches([line for line in lines if shards.is_legible(line)], FRAMES_PER_BATCH):
        scores, classes = head(shards.stack_features(batch))[0].max(2)
        for line, line_scores, line_classes in zip(batch, scores.T.tolist(), classes.T.tolist()):
            reading = []
            for frame, index in enumerate(line_classes[: line["frameCount"]]):
                if index and (frame == 0 or index != line_classes[frame - 1]):
                    reading.append((index, frame))
                elif index and line_scores[frame] > line_scores[reading[-1][1]]:
                    reading[-1] = (index, frame)
            yield line, reading


def train_head(head: SequenceHead, shard_directory: Path, epoch_count: int) -> None:
    is_hidden_matrix = {
        parameter: parameter.dim() == 2 and name.startswith(("projection", "convolution", "recurrence"))
        for name, parameter in head.named_parameters()
    }
    optimizers = [
        Muon([parameter for parameter in head.parameters() if is_hidden_matrix[parameter]], {"lr": 0.012}),
        torch.optim.AdamW([parameter for parameter in head.parameters() if not is_hidden_matrix[parameter]], 0.004),
    ]
    for epoch in range(epoch_count):
        head.train()
        # Shards that were generated during the previous epoch join the training set.
        training_lines, validation_lines = shards.read_lines(shard_directory, "shard")
        batches = shards.create_batches(training_lines, FRAMES_PER_BATCH)
        for batch_index, batch in enumerate(batches):
            progress = (epoch + batch_index / len(batches)) / epoch_count
            head.zero_grad()
            compute_loss(head, batch).backward()
            nn.utils.clip_grad_norm_(head.parameters(), 0.5)
            for optimizer in optimizers:
                optimizer.param_groups[0]["lr"] = optimizer.defaults["lr"] * min(1, 1.25 * (1 - progress))
                optimizer.step()
        readings = decode_lines(head, validation_lines)
        matches = [line["classes"] == [index for index, _ in reading] for line, reading in readings]
        print(f"epoch {epoch + 1}: {sum(matches) / len(matches):.1%} of validation lines exact", flush=True)


def run_training() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--shard-directory", type=Path, default=Path(".data/training"))
    parser.add_argument("--model-directory", type=Path, default=Path("apps/api/models"))
    parser.add_argument("--epoch-count", type=int, default=4)
    parser.add_argument("--resume", action="store_true", help="start from the weights of the previous run")
    arguments = parser.parse_args()
    random.seed(0)
    torch.manual_seed(0)
    torch.set_flush_denormal(True)

    training_lines, _ = shards.read_lines(arguments.shard_directory, "shard")
    sample_features = torch.cat([shards.stack_features([line]) for line in training_lines[:500]])
    head = SequenceHead(shards.read_classes(arguments.shard_directory)["alphabet"], sample_features[:, 0])
    checkpoint_path = arguments.shard_directory / "sequence-head.pt"
    if arguments.resume:
        head.load_state_dict(torch.load(checkpoint_path))
    train_head(head, arguments.shard_directory, arguments.epoch_count)
    torch.save(head.state_dict(), checkpoint_path)
    torch.onnx.export(
        head,
        sample_features[:20],
        str(arguments.model_directory / "sequence-head.onnx"),
        input_names=["x"],
        output_names=["classes", "orientation"],
        dynamic_axes={"x": {0: "frame"}, "classes": {0: "frame"}},
    )


if __name__ == "__main__":
    run_training()
