import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const TEST_FILES = ["test/**/*.{ts,tsx}", "**/*.test.{ts,tsx}"];

/** Whoever runs the server reads these in a terminal, in English. */
const OPERATOR_FILES = [
  "apps/server/src/{appSecret,main,settings,startupErrors}.ts",
  "apps/server/src/{commands,db/migrations}/**",
];

const CAPITALIZED_WORD = "/^[A-Z][a-z]+(?![a-zA-Z_\\u002F]|-[A-Z])/";
const PHRASE = "/[A-Za-z]{2} | [A-Za-z]{2}/";

const UNTRANSLATED_MESSAGE = "Text for users needs both languages.";

/** A string that JSX shows or reads out, even a lone lower-case word. */
const JSX_TEXTS = [
  "JSXElement > JSXExpressionContainer > Literal[value=/[a-z]/]",
  "JSXAttribute[name.name=/(label|title|^hint|message|placeholder|subject|accessibleName|itemName)$/i] > Literal[value=/[a-z]/]",
];

/** Strings that only programmers read, or that stand beside their translation. */
const EXEMPT_PARENTS = [
  "TSLiteralType",
  "NewExpression[callee.name=/^(Axios)?Error$/]",
  'Property:matches([key.name="en"], [key.value="pt-BR"])',
  // An English table whose type the Portuguese one must match.
  "VariableDeclarator[id.name=/^ENGLISH_/]",
];

/** The name alone, so that text among a route's parameters is still found. */
const ROUTE_NAMES = [
  "CallExpression[callee.object.name=/^(navigation|StackActions)$/] > Literal",
  'Property[key.name="route"] > Literal',
  'JSXOpeningElement[name.property.name="Screen"] > JSXAttribute[name.name="name"] > Literal',
  'CallExpression[callee.name="renderTab"] > Literal',
];

function forbidUntranslatedText(patterns, exemptParents, exemptNodes = []) {
  const texts = patterns.flatMap((pattern) => [
    `Literal[value=${pattern}]:not([regex])`,
    `TemplateElement[value.raw=${pattern}]`,
  ]);
  const descendants = [...EXEMPT_PARENTS, ...exemptParents].map((parent) => `${parent} *`);
  const exemptions = [...descendants, ...exemptNodes];
  const selector = `:matches(${texts.join(", ")}):not(${exemptions.join(", ")})`;
  return ["error", { selector, message: UNTRANSLATED_MESSAGE }];
}

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "test-results", "playwright-report"]),
  { files: ["{apps,dev}/mobile/**/*.{ts,tsx}", "test/native/**"], extends: [expoConfig] },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptConfigs.recommended],
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // The compiler checks these, and the plugin's versions parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    // Most place names are the same in both languages.
    ignores: [...TEST_FILES, "**/timeZonePlaces.ts", "**/cacheTags.ts"],
    rules: {
      // Syntax for which the React Compiler would silently skip a component or hook.
      "react-hooks/todo": "error",
      "react/jsx-no-literals": "error",
      "no-restricted-syntax": [
        ...forbidUntranslatedText(
          [CAPITALIZED_WORD, PHRASE],
          [
            // Cache tags.
            "Property[key.name=/^(provides|invalidates|list)Tags$/]",
            'CallExpression[callee.property.name="invalidateTags"]',
            'FunctionDeclaration[id.name=/^list.*Tags$/]:has(TSTypeReference[typeName.name="CacheTag"])',
            // Headers, styles and paths.
            "Property[key.name=/^(Authorization|boxShadow)$/]",
            "VariableDeclarator[id.name=/_(STYLESHEET|DIRECTORY_NAMES?)$/]",
          ],
          [
            ...ROUTE_NAMES,
            // Translation keys and markup.
            'CallExpression[callee.name="t"] > TemplateLiteral > TemplateElement',
            "TemplateLiteral[quasis.0.value.raw=/^<!doctype/] > TemplateElement",
          ],
        ),
        { selector: JSX_TEXTS.join(", "), message: UNTRANSLATED_MESSAGE },
      ],
    },
  },
  {
    files: ["{apps/server,packages/clinical}/src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, ...OPERATOR_FILES],
    rules: {
      "no-restricted-syntax": forbidUntranslatedText(
        ["/^[A-Z][a-z]* [a-z]| [a-z]+\\.$/"],
        // SQL, logs, the OpenAPI descriptions and brand names.
        [
          "TaggedTemplateExpression",
          "CallExpression[callee.property.name=/^(info|warn|error)$/]",
          'Property[key.name="schema"]',
          'VariableDeclarator[id.name="INGREDIENT_PHRASES"]',
        ],
      ),
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
    },
  },
);
