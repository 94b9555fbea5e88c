<!-- Android 12 draws this on a 288 dp canvas; the inset leaves 160 dp for the mascot. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
  android:drawable="@drawable/launch_mascot"
  android:inset="22.22%" />
