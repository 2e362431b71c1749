from unittest.mock import patch

from channels.layers import InMemoryChannelLayer, channel_layers


async def test_broadcast_scans_the_channels_only_once():
    layer = channel_layers.make_backend("default")
    channels = [await layer.new_channel() for _ in range(10)]
    for channel in channels:
        await layer.group_add("learners", channel)

    with patch.object(InMemoryChannelLayer, "_clean_expired") as scan_channels:
        await layer.group_send("learners", {"type": "send.topic"})
        for channel in channels:
            await layer.receive(channel)

    assert scan_channels.call_count == 1
