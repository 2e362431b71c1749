"""Generator of the simulated 12-lead ECG images in seed_content/images."""
