/** The folders and files directly in each directory. Each imports only those that come before it. */
const IMPORT_ORDERS = {
  "packages/clinical/src": [
    "common",
    "accounts",
    "patients",
    "conditions",
    "measurements",
    "deliveries",
    "drugs",
    "alerts",
    "printouts",
    "generalDocuments",
    "patientDetails",
    "documents",
    "answers",
    "templates",
    "protocols",
    "medicines",
    "results",
    "attachments",
    "replies",
    "dentistry",
    "history",
    "recordExport",
    "worklist",
    "patientMerge",
    "patientImport",
    "patientSheets",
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
    "answers",
    "delivery",
    // The patient's record
    "patients",
    "conditions",
    "measurements",
    "attachments",
    "medicines",
    "deaths",
    // Documents
    "decisionSupport",
    "templates",
    "protocols",
    "documents",
    "print",
    "replies",
    // Across subjects
    "suggestions",
    "dentistry",
    "history",
    "recordExport",
    "worklist",
    "patientImport",
    "patientMerge",
    "publicPages",
    // Processes
    "appSecret",
    "worker",
    "app",
    "startupErrors",
    "main",
    "commands",
  ],
  "apps/mobile/src": [
    "theme",
    "types",
    "utils",
    "i18n",
    "api",
    "services",
    "store",
    "components",
    "forms",
    "features",
    "screens",
    "navigation",
    "expoServices",
    "initializeTranslations",
  ],
  "apps/mobile/src/components": [
    "primitives",
    "buttons",
    "feedback",
    "sheets",
    "layout",
    "lists",
    "fields",
    "clinical",
  ],
  "apps/mobile/src/features": [
    // Independent
    "decisionSupport",
    "printout",
    "recordExport",
    "suggestions",
    "sync",
    // The account
    "auth",
    "signing",
    "lock",
    "settings",
    // The patient's record
    "patients",
    "conditions",
    "measurements",
    "attachments",
    "documents",
    "delivery",
    "medicines",
    "results",
    "dentistry",
    "replies",
    // Writing a document
    "prescriptions",
    "editors",
    "templates",
    "wizard",
    // Across subjects
    "documentDetail",
    "history",
    "answers",
    "worklist",
    "patientImport",
    "patientMerge",
    "home",
  ],
};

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
      ...forbidImports("no-folder-cycles", {}, { circular: true }),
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
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: ["(^|/)(dist|node_modules|\\.expo)/", "\\.test\\.tsx?$"] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "default"] },
  },
};
