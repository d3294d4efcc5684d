// Stand-ins for the camera, the picker and the image manipulator, shaped after those packages' types.
import type { PermissionResponse } from "expo";
import { File, Paths } from "expo-file-system";
import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import { v4 as uuid } from "uuid";
import type { LocalPhoto } from "../services/photos/types";

type Size = { width: number; height: number };

type Device = {
  cameraPermission: "granted" | "denied" | "undetermined";
  /** How the user answers the system's question. */
  answer: "granted" | "denied";
  /** What the picker returns next; null closes it. */
  galleryPick(): LocalPhoto | null;
};

function writeFile(folder: string, content: string): string {
  const file = new File(Paths.cache, folder, `${uuid()}.jpg`);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

/** A file that the fake manipulator can decode, unless it is given other `content`. */
export const fakePhoto = (size: Size = { width: 3024, height: 4032 }, content = JSON.stringify(size)): LocalPhoto => ({
  uri: writeFile("ImagePicker", content),
  ...size,
});

const defaults: Device = { cameraPermission: "granted", answer: "granted", galleryPick: () => fakePhoto() };
export const device: Device = { ...defaults };
export const resetDevice = (): Device => Object.assign(device, defaults);

const toPermission = (status: Device["cameraPermission"]): PermissionResponse =>
  ({ status, granted: status === "granted", canAskAgain: status !== "denied", expires: "never" }) as PermissionResponse;

export const cameraModule = {
  useCameraPermissions(): unknown[] {
    const [permission, setPermission] = useState(toPermission(device.cameraPermission));
    const [actions] = useState(() => [
      async () => setPermission(toPermission((device.cameraPermission = device.answer))),
      async () => setPermission(toPermission(device.cameraPermission)),
    ]);
    return [permission, ...actions];
  },
  CameraView({ ref, ...props }: { ref: Ref<unknown> }): ReactNode {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => fakePhoto() }));
    return <View testID="camera" {...props} />;
  },
};

export const pickerModule = {
  async launchImageLibraryAsync(): Promise<{ canceled: boolean; assets: LocalPhoto[] | null }> {
    const asset = device.galleryPick();
    return { canceled: !asset, assets: asset && [asset] };
  },
};

function manipulate(uri: string): object {
  let resized: Size | undefined;
  const context = {
    release: () => undefined,
    resize(size: Size) {
      resized = size;
      return context;
    },
    async renderAsync() {
      const size: Size = resized ?? JSON.parse(await new File(uri).text());
      const saveAsync = async () => ({ uri: writeFile("ImageManipulator", JSON.stringify(size)), ...size });
      return { ...size, saveAsync, release: () => undefined };
    },
  };
  return context;
}

export const manipulatorModule = { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate } };
