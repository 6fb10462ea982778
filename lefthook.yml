pre-commit:
  commands:
    format:
      glob: "*.{ts,tsx,js,mjs,cjs,json,md,yml,yaml,css}"
      run: node_modules/.bin/prettier --write {staged_files}
      stage_fixed: true
