"""Reads the feature shards that generateShard.ts writes."""

import json
import random
from pathlib import Path

import numpy as np
import torch

FEATURE_MAP_CHANNEL_COUNT = 1200
BACKBONE_CLASS_COUNT = 97
FEATURE_COUNT = FEATURE_MAP_CHANNEL_COUNT + BACKBONE_CLASS_COUNT
VALIDATION_LINE_COUNT = 1200


def read_classes(shard_directory: Path) -> dict:
    return json.loads((shard_directory / "classes.json").read_text())


def read_lines(shard_directory: Path, prefix: str) -> tuple[list[dict], list[dict]]:
    """Returns the training lines and the validation lines. Each line's `features` is memory-mapped bfloat16."""
    lines = []
    for label_path in sorted(shard_directory.glob(f"{prefix}-*.json")):
        features = np.asarray(np.memmap(label_path.with_suffix(".bin"), np.int16, "r")).reshape(-1, FEATURE_COUNT)
        for line in json.loads(label_path.read_text()):
            lines.append({**line, "features": features[line["firstFrame"] :][: line["frameCount"]]})
    return lines[VALIDATION_LINE_COUNT:], lines[:VALIDATION_LINE_COUNT]


def create_batches(lines: list[dict], frames_per_batch: int) -> list[list[dict]]:
    """Groups lines of similar length, in random order."""
    batches = [[]]
    for line in sorted(lines, key=lambda line: line["frameCount"] + random.random()):
        if (len(batches[-1]) + 1) * line["frameCount"] > frames_per_batch:
            batches.append([])
        batches[-1].append(line)
    random.shuffle(batches)
    return batches


def stack_features(batch: list[dict]) -> torch.Tensor:
    """Returns a float tensor [frame, line, feature]. A short line repeats its last frame."""
    stacked = np.empty((max(line["frameCount"] for line in batch), len(batch), FEATURE_COUNT), np.int16)
    for index, line in enumerate(batch):
        stacked[: line["frameCount"], index] = line["features"]
        stacked[line["frameCount"] :, index] = line["features"][-1]
    return torch.from_numpy(stacked).view(torch.bfloat16).float()


def is_legible(line: dict) -> bool:
    """Upside-down lines train only the orientation output."""
    return line["quarterTurnCount"] < 2
