#!/bin/sh
# Runs a command in a network namespace that has only the loopback interface, because baresip
# binds wildcard UDP sockets whatever its configuration says.
exec unshare --net --map-root-user sh -c 'ip link set lo up && exec "$@"' sh "$@"
