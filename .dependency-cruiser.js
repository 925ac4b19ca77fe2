/** The folders and files directly in each directory. Each imports only those that come before it. */
const IMPORT_ORDERS = {
  "packages/clinical/src": [
    "common",
    "accounts",
    "patients",
    "deliveries",
    "drugs",
    "alerts",
    "printouts",
    "generalDocuments",
    "patientDetails",
    "documents",
    "templates",
    "protocols",
    "history",
    "medicines",
    "recordExport",
  ],
  "apps/server/src": [
    // Platform
    "settings",
    "common",
    "db",
    "messaging",
    "pubChem",
    "capacity",
    "context",
    "http",
    "files",
    "jobs",
    // Accounts
    "account",
    "auth",
    // Events and messages
    "historyEvents",
    "delivery",
    // The patient's record
    "patients",
    "medicines",
    // Documents
    "decisionSupport",
    "templates",
    "protocols",
    "documents",
    "print",
    // Across subjects
    "suggestions",
    "history",
    "recordExport",
    "publicPages",
    // Processes
    "appSecret",
    "worker",
    "app",
    "startupErrors",
    "main",
    "commands",
  ],
};

const MOBILE_LAYERS = ["navigation", "screens", "features", "components", "theme"];

function forbidImports(name, from, to) {
  return { name, severity: "error", from, to };
}

function listOrderRules([directory, order]) {
  function matchNames(names) {
    return `^${directory}/(${names.join("|")})[/.]`;
  }
  function matchAllExcept(names) {
    return { path: `^${directory}/`, pathNot: matchNames(names) };
  }

  return [
    forbidImports("import-from-unlisted-folder", {}, matchAllExcept(order)),
    forbidImports("import-in-unlisted-folder", matchAllExcept(order), {}),
    ...order.map((name, index) =>
      forbidImports(
        `${name}-imports-only-earlier-folders`,
        { path: matchNames([name]) },
        matchAllExcept(order.slice(0, index + 1)),
      ),
    ),
  ];
}

export default {
  forbidden: [
    forbidImports("no-file-cycles", {}, { circular: true }),
    // Covers the subfolders that no order lists.
    {
      ...forbidImports("no-folder-cycles", { pathNot: "^apps/mobile" }, { circular: true }),
      scope: "folder",
    },
    ...Object.entries(IMPORT_ORDERS).flatMap(listOrderRules),
    forbidImports("clinical-imports-no-app", { path: "^packages/" }, { path: "^apps/" }),
    forbidImports("clinical-has-no-io", { path: "^packages/" }, { dependencyTypes: ["core"] }),
    forbidImports(
      "apps-are-independent",
      { path: "^apps/([^/]+)/" },
      { path: "^apps/", pathNot: "^apps/$1/" },
    ),
    forbidImports(
      "release-has-no-stand-ins",
      { path: "^(apps|packages)/" },
      { path: "^(dev|test|bench)/" },
    ),
    forbidImports(
      "shared-code-imports-no-feature",
      { path: "^apps/mobile/src/(api|services|store|types|utils)/" },
      { path: "^apps/mobile/src/(navigation|screens|features)/" },
    ),
    ...MOBILE_LAYERS.slice(1).map((layer, index) =>
      forbidImports(
        `${layer}-imports-run-down`,
        { path: `^apps/mobile/src/${layer}/` },
        { path: `^apps/mobile/src/(${MOBILE_LAYERS.slice(0, index + 1).join("|")})/` },
      ),
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: ["(^|/)(dist|node_modules|\\.expo)/", "\\.test\\.tsx?$"] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "default"] },
  },
};
