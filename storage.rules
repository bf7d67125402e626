rules_version = '2';

// Photos are written by uploadPhoto and read through the signed URLs of getPhotoUrls.
service firebase.storage {
  match /b/{bucket}/o {
    match /{objectPath=**} {
      allow read, write: if false;
    }
  }
}
