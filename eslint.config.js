import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.{test,spec}.{ts,tsx}", "**/{tests,__tests__}/**", "checks/browser/**"];

export default defineConfig(
  globalIgnores([
    "**/{dist,out,.next,.expo,test-results,coverage}/",
    "apps/mobile/{android,ios}/",
    "**/*-env.d.ts",
    "data/",
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["{apps,packages}/*/src/**/*.{ts,tsx}"],
    ignores: [...TESTS, "apps/web/src/components/ui/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["apps/backend/src/**/*.ts"],
    ignores: [...TESTS, "apps/backend/src/catalogue/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: `CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/] > Literal[value=/^(families|wines|barcodes|listings|reviews|stock)\\b/]`,
          message: "Write this table through catalogue/writes.ts, which keeps search current.",
        },
      ],
    },
  },
  {
    files: ["apps/{mobile,web}/src/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
);
