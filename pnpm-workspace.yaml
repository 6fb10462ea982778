packages:
  - apps/*
  - packages/*
  - checks

saveExact: true
verifyDepsBeforeRun: false

allowBuilds:
  "@firebase/util": false
  better-sqlite3: true
  esbuild: false
  lefthook: false
  protobufjs: false
  sharp: false
  unrs-resolver: false

permissions:
  "@tanstack/react-table":
    skills: false
  "@reduxjs/toolkit":
    skills: false

overrides:
  # 0.29 needs Node 22.
  kysely: 0.28.17
