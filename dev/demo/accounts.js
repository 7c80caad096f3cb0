const DEMO_PASSWORD = "traptally-demo";

/** The test logins. They exist only in a database that dev/ has seeded. */
export const DEMO_ACCOUNTS = {
  manager: {
    email: "manager@example.org",
    displayName: "Manager",
    role: "admin",
    password: DEMO_PASSWORD,
  },
  workerA: {
    email: "worker-a@example.org",
    displayName: "Field worker A",
    role: "editor",
    password: DEMO_PASSWORD,
  },
  workerB: {
    email: "worker-b@example.org",
    displayName: "Field worker B",
    role: "editor",
    password: DEMO_PASSWORD,
  },
  client: {
    email: "client@example.org",
    displayName: "Client",
    role: "viewer",
    password: DEMO_PASSWORD,
  },
};
