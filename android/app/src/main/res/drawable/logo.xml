<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M14,17h20M24,14v21M18.5,35h11"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M8,22.5h12a6,6 0,0 1,-12 0zM28,22.5h12a6,6 0,0 1,-12 0zM21.2,12.5a2.8,2.8 0,0 1,5.6 0a2.8,2.8 0,0 1,-5.6 0z" />
    </group>
</vector>
