from django.contrib.auth import hashers


class Argon2PasswordHasher(hashers.Argon2PasswordHasher):
    """Argon2id with OWASP's parameters: 19 MiB, two passes and one lane.

    Django's 100 MiB and eight lanes take five times the CPU, too much when a class signs up.
    """

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
