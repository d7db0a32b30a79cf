import type { Id } from '@family-chores/core';
import type { Logger } from 'pino';
import type { WebSocket } from 'ws';
import type { Database } from '../db/database';

export interface News {
  household?: { id: Id; version: number };
  /** Sessions and members whose sockets must close. */
  evicted: Id[];
}

export interface Listener {
  socket: WebSocket;
  householdId: Id;
  sessionId: Id;
  memberId: Id | null;
}

/** Tells devices, on every process, that there is something to fetch. It carries no rows. */
export interface Live {
  /** Gives a way to tell this listener alone of a version. */
  add: (listener: Listener) => (version: number) => void;
  announce: (news: News) => void;
  stop: () => void;
}

type Connection = Listener & { version: number; isAlive: boolean };

const HEARTBEAT_MS = 25_000;

export function createLive(database: Database, log: Logger): Live {
  const byHousehold = new Map<Id, Set<Connection>>();
  const everyone = (): Connection[] => [...byHousehold.values()].flatMap((set) => [...set]);

  function tell(connection: Connection, version: number): void {
    connection.version = Math.max(connection.version, version);
    connection.socket.send(JSON.stringify({ version: connection.version }));
  }

  function deliver({ household, evicted }: News): void {
    for (const connection of household ? (byHousehold.get(household.id) ?? []) : everyone()) {
      const isEvicted = evicted.some(
        (id) => id === connection.sessionId || id === connection.memberId,
      );
      if (isEvicted) connection.socket.close();
      else if (household) tell(connection, household.version);
    }
  }

  // News may have been missed in a gap. A device that loses its socket syncs, and so catches up.
  database.onBroadcast(
    (message) => deliver(JSON.parse(message) as News),
    () => everyone().forEach(({ socket }) => socket.close()),
  );

  // Pings find dead devices. A page cannot see pings, so it gets a message too.
  const heartbeat = setInterval(() => {
    for (const connection of everyone()) {
      if (!connection.isAlive) connection.socket.terminate();
      connection.isAlive = false;
      connection.socket.ping();
      tell(connection, connection.version);
    }
  }, HEARTBEAT_MS);

  return {
    add(listener) {
      const { socket, householdId } = listener;
      const connection = { ...listener, version: 0, isAlive: true };
      const connections = byHousehold.get(householdId) ?? new Set();
      byHousehold.set(householdId, connections.add(connection));
      socket.on('pong', () => (connection.isAlive = true));
      socket.on('close', () => {
        connections.delete(connection);
        if (connections.size === 0) byHousehold.delete(householdId);
      });
      return (version) => tell(connection, version);
    },
    announce(news) {
      deliver(news);
      database.broadcast(JSON.stringify(news)).catch((error: unknown) => {
        log.warn(`Other processes were not told of a change: ${String(error)}`);
      });
    },
    stop() {
      clearInterval(heartbeat);
      for (const { socket } of everyone()) socket.terminate();
    },
  };
}
