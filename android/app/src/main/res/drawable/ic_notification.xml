<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2,14 L12,4 L22,14"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.5" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M4,18 a2,2 0 1,0 4,0 a2,2 0 1,0 -4,0 M10,12 a2,2 0 1,0 4,0 a2,2 0 1,0 -4,0 M16,18 a2,2 0 1,0 4,0 a2,2 0 1,0 -4,0" />
</vector>
