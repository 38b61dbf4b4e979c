import { after, before, describe } from 'node:test';
import { defineAndroidChecks } from './nativeProjects/androidChecks';
import { defineAutolinkingChecks } from './nativeProjects/autolinkingChecks';
import { defineEntryPointChecks } from './nativeProjects/entryPointChecks';
import { defineIosChecks } from './nativeProjects/iosChecks';
import { deleteProject, generateProject } from './nativeProjects/project';

// Asserts on what prebuild generates. It needs no platform SDK, and compiles nothing.
void describe('native projects', () => {
  before(generateProject);
  after(deleteProject);
  defineAndroidChecks();
  defineIosChecks();
  defineAutolinkingChecks();
  defineEntryPointChecks();
});
