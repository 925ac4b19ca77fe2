const MOBILE_LAYERS = ["navigation", "screens", "features", "components", "theme"];
const TEST_FILE = "\\.test\\.tsx?$";

function forbidImports(name, from, to) {
  return { name, severity: "error", from: { path: from, pathNot: TEST_FILE }, to };
}

export default {
  forbidden: [
    forbidImports("no-cycles", "^(apps|packages|dev)/", { circular: true }),
    forbidImports("clinical-imports-no-app", "^packages/", { path: "^apps/" }),
    forbidImports("clinical-has-no-io", "^packages/", { dependencyTypes: ["core"] }),
    forbidImports("apps-are-independent", "^apps/([^/]+)/", {
      path: "^apps/",
      pathNot: "^apps/$1/",
    }),
    forbidImports("release-has-no-stand-ins", "^(apps|packages)/", { path: "^(dev|test|bench)/" }),
    forbidImports(
      "shared-code-imports-no-feature",
      "^apps/mobile/src/(api|services|store|types|utils)/",
      {
        path: "^apps/mobile/src/(navigation|screens|features)/",
      },
    ),
    ...MOBILE_LAYERS.slice(1).map((layer, index) =>
      forbidImports(`${layer}-imports-run-down`, `^apps/mobile/src/${layer}/`, {
        path: `^apps/mobile/src/(${MOBILE_LAYERS.slice(0, index + 1).join("|")})/`,
      }),
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "(^|/)(dist|node_modules|\\.expo)/" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "default"] },
  },
};
