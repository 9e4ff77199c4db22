import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const REPOSITORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images', 'plugins'];

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** A throwaway copy of the app's configuration, so that prebuild never touches the work tree. */
export class ScratchProject {
  private readonly root = fs.mkdtempSync(path.join(os.tmpdir(), 'rebond-prebuild-'));

  prebuild(): void {
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(REPOSITORY, input), this.pathOf(input), { recursive: true });
    }
    fs.symlinkSync(path.join(REPOSITORY, 'node_modules'), this.pathOf('node_modules'), 'junction');
    this.runExpo('cli', 'prebuild', '--no-install');
  }

  remove(): void {
    fs.rmSync(this.root, { recursive: true });
  }

  pathOf(file: string): string {
    return path.join(this.root, file);
  }

  /** The file's text without the white space between tags, so that XML can be matched as a line. */
  read(file: string): string {
    return fs.readFileSync(this.pathOf(file), 'utf8').replace(/>\s+</g, '><');
  }

  /** The manifests of the autolinked libraries, which Gradle merges into the app's. */
  libraryManifests(): string[] {
    const expo = this.autolinked<ExpoModules>('resolve');
    const reactNative = this.autolinked<ReactNativeModules>('react-native-config');
    return [
      path.join(reactNative.reactNativePath, 'ReactAndroid'),
      ...expo.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(reactNative.dependencies).map((each) => each.platforms.android.sourceDir),
    ]
      .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
      .filter((manifest) => fs.existsSync(manifest));
  }

  private autolinked<Result>(command: string): Result {
    return JSON.parse(this.runExpo('autolinking', command, '--platform', 'android', '--json'));
  }

  private runExpo(program: string, ...args: string[]): string {
    return execFileSync(process.execPath, [`node_modules/expo/bin/${program}`, ...args], {
      cwd: this.root,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
}
